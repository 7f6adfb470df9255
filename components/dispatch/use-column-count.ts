import { useWindowDimensions } from 'react-native';

const TWO_COLUMN_MIN_WIDTH = 900;
const THREE_COLUMN_MIN_WIDTH = 1240;

/** How many panes fit side by side. With one, navigation is a bottom bar instead of a side rail. */
export function useColumnCount(): 1 | 2 | 3 {
  const { width } = useWindowDimensions();
  if (width >= THREE_COLUMN_MIN_WIDTH) return 3;
  return width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}
