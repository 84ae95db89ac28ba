// Every component that needs react-native-reanimated is imported dynamically through this one
// module. Expo moves whatever two dynamic imports share into a script that loads at start-up.
export { DragList, DragScrollView } from './reorder/DragList';
export { SheetPanel } from './sheet/SheetPanel';
