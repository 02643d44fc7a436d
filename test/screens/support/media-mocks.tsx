import * as mockSystem from "./device";

function mockGetPickerResult() {
  const assets = mockSystem.device.pickerAssets;
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

jest.mock("expo-document-picker", () => ({ getDocumentAsync: async () => mockGetPickerResult() }));

jest.mock("expo-image-picker", () => ({
  getCameraPermissionsAsync: () => mockSystem.getPermission("camera"),
  requestCameraPermissionsAsync: () => mockSystem.requestPermission("camera"),
  launchImageLibraryAsync: async () => mockGetPickerResult(),
  launchCameraAsync: jest.fn(() => mockSystem.assertPermission("camera").then(mockGetPickerResult)),
  async getPendingResultAsync() {
    const assets = mockSystem.device.pendingPickerAssets.splice(0);
    return assets.length > 0 ? { canceled: false, assets } : null;
  },
}));

jest.mock("expo-image-manipulator", () => {
  const { randomUUID } = jest.requireActual("node:crypto");
  const { readMediaFile, writeMediaFile } = jest.requireActual("./media-files");

  function manipulate(uri) {
    let targetSize;
    return {
      release: jest.fn(),
      resize(size) {
        targetSize = size;
        return this;
      },
      async renderAsync() {
        const source = readMediaFile(uri);
        const { width, height } = targetSize ?? source;
        // Like the native module, this keeps the aspect ratio and also scales up.
        const scale = width ? width / source.width : height / source.height;
        const size = { width: Math.round(source.width * scale), height: Math.round(source.height * scale) };
        const saveAsync = async ({ format }) => ({ ...size, uri: writeMediaFile(`${randomUUID()}.${format}`, size) });
        return { ...size, saveAsync, release: jest.fn() };
      },
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg", PNG: "png" } };
});

jest.mock("react-native-compressor", () => {
  const { readMediaFile, writeMediaFile } = jest.requireActual("./media-files");
  return {
    getVideoMetaData: async (uri) => readMediaFile(uri),
    // On iOS the result is a path without a scheme.
    createVideoThumbnail: async (uri) => ({
      path: writeMediaFile("thumbnail.jpeg", readMediaFile(uri)).replace("file://", ""),
    }),
    Video: {
      cancelCompression: jest.fn(),
      async compress(uri, { maxSize = 640 }) {
        const { width, height, duration } = readMediaFile(uri);
        const scale = Math.min(1, maxSize / Math.max(width, height));
        return writeMediaFile("compressed.mp4", { width: width * scale, height: height * scale, duration });
      },
    },
  };
});

jest.mock("expo-video", () => {
  const { SharedObject, useReleasingSharedObject } = jest.requireMock("expo-modules-core");
  const { View } = jest.requireActual("react-native");

  class VideoPlayer extends SharedObject {
    status = "readyToPlay";
    playing = false;
    isReleased = false;
    play = () => this.setPlaying(true);
    pause = () => this.setPlaying(false);

    setPlaying(isPlaying) {
      if (this.isReleased) throw new Error("Cannot use shared object that was already released.");
      this.playing = isPlaying;
      this.emit("playingChange", { isPlaying });
    }

    release() {
      this.isReleased = true;
    }
  }
  return {
    useVideoPlayer: (source) =>
      useReleasingSharedObject(() => Object.assign(new VideoPlayer(), { source }), [JSON.stringify(source)]),
    VideoView: (props) => <View testID="video-view" {...props} />,
  };
});

jest.mock("react-native-pdf", () => {
  const { View } = jest.requireActual("react-native");
  return function Pdf(props) {
    return <View testID="pdf-view" {...props} />;
  };
});

jest.mock("expo-sharing", () => ({
  async shareAsync(uri, { mimeType }) {
    const { File } = jest.requireActual("expo-file-system");
    const file = new File(uri);
    mockSystem.device.sharedFiles.push({ name: file.name, mimeType, content: await file.text() });
  },
}));

// The tests run without a Google Maps key.
jest.mock("react-native-maps", () => {
  return function MapView() {
    throw new Error("MapView was mounted without an API key, which crashes on Android.");
  };
});
