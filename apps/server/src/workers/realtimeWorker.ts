export { compileFeed as default } from '../transit/realtime/compileFeed';
