import { enConsole } from '@/locales/en/console';
import { ruConsole } from '@/locales/ru/console';
import { i18n } from './i18n';

// These texts load with the console's screens, which keeps them out of the first download.
i18n.addResourceBundle('ru', 'translation', ruConsole);
i18n.addResourceBundle('en', 'translation', enConsole);
