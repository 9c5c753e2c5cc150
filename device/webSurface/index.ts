export { WebSurface } from "./WebSurface";
