import { Linking, Platform } from 'react-native';
import type { Coordinates } from '@/domain/geometry';

/** In order of preference. The last one opens in any browser. */
function getRouteUrls({ lat, lng }: Coordinates): string[] {
  const point = `${lat},${lng}`;
  const yandexQuery = `?rtext=~${point}&rtt=auto`;
  const yandexAppUrl = `yandexmaps://maps.yandex.ru/${yandexQuery}`;
  const appUrls = Platform.select({
    ios: [yandexAppUrl, `maps://?daddr=${point}&dirflg=d`],
    android: [yandexAppUrl, `geo:${point}?q=${point}`],
    default: [],
  });
  return [...appUrls, `https://yandex.ru/maps/${yandexQuery}`];
}

/** Opens a driving route to `destination`. Resolves to false if no app can show it. */
export async function openNavigator(destination: Coordinates): Promise<boolean> {
  for (const url of getRouteUrls(destination)) {
    const isOpened = await Linking.openURL(url).then(
      () => true,
      () => false,
    );
    if (isOpened) return true;
  }
  return false;
}
