// Components reach the device only through this layer.
export { VideoSurface } from '../../native/attachments/VideoSurface';
