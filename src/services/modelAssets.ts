/** The model files, as the bundler hands them over: a number on a phone, else an address. */
export const MODEL_ASSETS = {
  sampler: require('../../assets/models/sampler.tflite'),
  softSampler: require('../../assets/models/softSampler.tflite'),
  finder: require('../../assets/models/finder.tflite'),
  landmarks: require('../../assets/models/landmarks.tflite'),
};
