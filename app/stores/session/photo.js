export { uploadPhoto } from '../../api/profile';
export { pickPhoto } from '../../device/photoLibrary';
