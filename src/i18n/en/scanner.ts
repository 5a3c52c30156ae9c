export const scanner = {
  camera: {
    torch: 'Torch',
    zoom: 'Zoom',
    allow: 'Allow camera',
    noPermission: {
      title: 'No access to the camera',
      message: 'The app needs the camera to read codes. It never stores an image.',
    },
    failure: {
      title: 'The camera did not start',
      message: 'Another app may be using it. Close that app and try again.',
    },
  },
};
