import type { IconName } from '../components/common/AppIcon';
import type { TabName } from '../constants/routes';

export const TAB_ICONS: Record<TabName, IconName> = {
  Dashboard: 'view-dashboard-outline',
  Diagnostics: 'chart-line',
  Config: 'tune-variant',
};
