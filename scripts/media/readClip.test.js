import { spawnSync } from 'node:child_process';

test('without ffmpeg, reading a clip says what to install', () => {
  const read = "require('./readClip').readClip('clip.mp4').next()";
  const { status, stderr } = spawnSync(process.execPath, ['-r', 'tsx/cjs', '-e', read], {
    cwd: __dirname,
    env: { PATH: __dirname },
    encoding: 'utf8',
  });
  expect(stderr).toContain('Error: Reading clips needs ffmpeg');
  expect(status).toBe(1);
});
