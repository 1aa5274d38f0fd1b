import MapScreen from '../screens/map/MapScreen';
import MenuScreen from '../screens/menu/MenuScreen';
import ProjectsScreen from '../screens/projects/ProjectsScreen';
import ReportsScreen from '../screens/reports/ReportsScreen';

/** The tabs in display order. `selectedIcon` replaces `icon` on the selected tab. */
export default [
  {
    name: 'Projects',
    component: ProjectsScreen,
    labelKey: 'menu:tabs.projects',
    icon: 'folder-outline',
    selectedIcon: 'folder',
  },
  {
    name: 'Map',
    component: MapScreen,
    labelKey: 'menu:tabs.map',
    icon: 'map-outline',
    selectedIcon: 'map',
  },
  {
    name: 'Reports',
    component: ReportsScreen,
    labelKey: 'menu:tabs.reports',
    icon: 'document-text-outline',
    selectedIcon: 'document-text',
  },
  {
    name: 'Menu',
    component: MenuScreen,
    labelKey: 'menu:tabs.menu',
    icon: 'menu-outline',
    selectedIcon: 'menu',
  },
];
