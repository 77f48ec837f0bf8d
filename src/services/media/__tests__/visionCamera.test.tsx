import { render, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, useVideoOutput } from 'react-native-vision-camera';

import { visionCamera } from '../visionCamera';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: () => ({ id: 'back' }),
  useVideoOutput: jest.fn(),
}));

function renderPreview() {
  const recorder = {
    isRecording: false,
    startRecording: jest.fn(async (onFinish, onError) => {
      Object.assign(recorder, {
        isRecording: true,
        stopRecording: async () => onFinish(),
        onError,
      });
    }),
  };
  const createRecorder = jest.fn().mockResolvedValue(recorder);
  useVideoOutput.mockReturnValue({ createRecorder });
  const props = { ref: createRef(), isActive: true, onFrameRateSelect: jest.fn() };
  render(<visionCamera.Preview {...props} />);
  return { ...props, recorder, createRecorder, cameraProps: Camera.mock.lastCall[0] };
}

it('asks for 240 fps without audio', () => {
  const { cameraProps } = renderPreview();

  expect(cameraProps.constraints).toEqual([{ fps: 240 }]);
  expect(useVideoOutput).toHaveBeenLastCalledWith(expect.objectContaining({ enableAudio: false }));
});

it('reports the frame rate that the session selected', () => {
  const { cameraProps, onFrameRateSelect } = renderPreview();

  cameraProps.onSessionConfigSelected({ selectedFPS: 60 });

  expect(onFrameRateSelect).toHaveBeenCalledWith(60);
});

it('resolves with the URI of the path that it recorded to', async () => {
  const { ref, createRecorder } = renderPreview();

  const uri = await ref.current.recordVideo(120, () => ref.current.stopRecording());

  expect(createRecorder).toHaveBeenCalledWith({
    filePath: uri.replace('file://', ''),
    maxDuration: 120,
  });
});

it('rejects when the recording cannot start', async () => {
  const { ref, recorder } = renderPreview();
  recorder.startRecording.mockRejectedValue(new Error('Not connected'));

  await expect(ref.current.recordVideo(120, jest.fn())).rejects.toThrow('Not connected');
});

it('rejects when the recording is interrupted', async () => {
  const { ref, recorder } = renderPreview();
  const recording = ref.current.recordVideo(120, jest.fn());
  await waitFor(() => expect(recorder.isRecording).toBe(true));

  recorder.onError(new Error('Interrupted'));

  await expect(recording).rejects.toThrow('Interrupted');
});
