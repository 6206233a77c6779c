export interface Work {
  name: string;
  licence: string;
  copyright: string;
}

export const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

const works = (licence: string, copyrights: Record<string, string>): Work[] =>
  Object.entries(copyrights).map(([name, copyright]) => ({ name, licence, copyright }));

/** The model, and what Gradle and CocoaPods bring. From the libraries' build files. */
export const NATIVE_WORKS = [
  ...works('Apache-2.0', {
    'BlazePose models from MediaPipe, with unused parts removed':
      'Copyright The MediaPipe Authors',
    'LiteRT and TensorFlow Lite': 'Copyright The TensorFlow Authors',
    'AndroidX, CameraX and Material Components':
      'Copyright The Android Open Source Project',
    Kotlin: 'Copyright JetBrains s.r.o. and Kotlin Programming Language contributors',
    'OkHttp and Okio': 'Copyright Square, Inc.',
    'Folly, fbjni and SoLoader': META,
  }),
  ...works('BSD-3-Clause', {
    XNNPACK: 'Copyright (c) Facebook, Inc. and its affiliates.\nCopyright Google LLC',
    glog: 'Copyright (c) 2008, Google Inc.',
    'double-conversion': 'Copyright 2006-2011, the V8 project authors',
    SocketRocket: 'Copyright (c) 2016-present, Facebook, Inc.',
    libyuv: 'Copyright 2011 The LibYuv Project Authors',
  }),
  ...works('MIT', {
    'Hermes, Yoga and Fresco': META,
    fmt: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
    fast_float: 'Copyright (c) 2021 The fast_float authors',
  }),
];
