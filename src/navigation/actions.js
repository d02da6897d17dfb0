import { StackActions } from '@react-navigation/native';

/** Returns to the tabs from any signed-in screen and selects `tabName`. */
export function openTab(navigation, tabName, params) {
  navigation.dispatch(StackActions.popTo('Tabs', { screen: tabName, params }));
}

/** Opens Search above Home from any signed-in screen. */
export function openSearch(navigation, params) {
  openTab(navigation, 'HomeTab', {
    screen: 'Search',
    initial: false,
    pop: true,
    params,
  });
}
