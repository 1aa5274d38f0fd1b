import MenuScreen from '../screens/menu/MenuScreen';

/** The tabs in display order. `selectedIcon` replaces `icon` on the selected tab. */
export default [
  {
    name: 'Menu',
    component: MenuScreen,
    labelKey: 'menu:tabs.menu',
    icon: 'menu-outline',
    selectedIcon: 'menu',
  },
];
