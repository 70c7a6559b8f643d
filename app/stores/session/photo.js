export { pickPhoto } from '../../device/photoLibrary';
