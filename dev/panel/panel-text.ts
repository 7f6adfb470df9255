import { useSettings } from '@/store/settings';

// These stay out of locales/, which ships.
const PANEL_TEXT = {
  ru: {
    title: 'Панель разработчика',
    subtitle: 'У каждой вкладки браузера своя роль',
    logins: 'Войти как',
    roles: { passenger: 'Пассажир', driver: 'Водитель', dispatcher: 'Диспетчер' },
    fleet: 'Виртуальные водители',
    fleetHint: 'Сами выполняют назначенные им поездки',
    messages: 'Отправленные SMS',
    noMessages: 'Здесь появятся коды входа и другие SMS',
  },
  en: {
    title: 'Developer panel',
    subtitle: 'Each browser tab has its own role',
    logins: 'Sign in as',
    roles: { passenger: 'Passenger', driver: 'Driver', dispatcher: 'Dispatcher' },
    fleet: 'Simulated drivers',
    fleetHint: 'They drive the trips assigned to them',
    messages: 'Sent SMS',
    noMessages: 'Sign-in codes and other SMS will appear here',
  },
};

export function usePanelText() {
  return PANEL_TEXT[useSettings((settings) => settings.language)];
}
