export { CanvasActions } from './bars/CanvasActions.js';
export { Canvas } from './Canvas.js';
export { chooseTool, showOnCanvas, toolsSlice, withToolsFollowingDesign } from './toolsSlice.js';
