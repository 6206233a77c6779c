import path from 'node:path';

const assets = path.resolve(__dirname, '../../assets/models');

/** The models as Google publishes them. */
export const STOCK_MODELS = {
  // This archive holds one file, pose_detection.tflite, and no header.
  finder: require.resolve('@mediapipe/pose/pose_solution_packed_assets.data'),
  landmarks: require.resolve('@mediapipe/pose/pose_landmark_lite.tflite'),
};

/** The models that the app ships. */
export const SHIPPED_MODELS = {
  sampler: path.join(assets, 'sampler.tflite'),
  softSampler: path.join(assets, 'softSampler.tflite'),
  finder: path.join(assets, 'finder.tflite'),
  landmarks: path.join(assets, 'landmarks.tflite'),
};
