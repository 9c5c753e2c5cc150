export { EditorScreen } from "./EditorScreen";
export { BackHeader, CloseHeader, EditorHeader, Header } from "./Header";
export { BottomInset, GroupedScreen, Screen } from "./Screen";
export { ListScreen } from "./ListScreen";
