import { renderHook } from "@testing-library/react-native";
import * as ExpoAudio from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";

import { audio } from "@/lib/adapters/device/audio";
import { resolveFile } from "@/lib/adapters/device/local-files";

import { createTemporaryFile } from "./support";

jest.mock("expo-audio", () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
  useAudioRecorderState: jest.fn(() => ({})),
  useAudioPlayer: jest.fn(),
  useAudioPlayerStatus: jest.fn(),
}));

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const expoAudio = ExpoAudio as any;

test.each([
  [undefined, 0],
  [-160, 0],
  [-30, 0.5],
  [0, 1],
])("%s dB is the level %s", (metering, level) => {
  expoAudio.useAudioRecorderState.mockReturnValue({ metering });

  expect(renderHook(audio.useRecorder).result.current.level).toBe(level);
});

test("the recorder keeps the screen on", () => {
  jest.mocked(useKeepAwake).mockClear();

  renderHook(audio.useRecorder);

  expect(useKeepAwake).toHaveBeenCalled();
});

test("recording is allowed from start until stop, which returns the file", async () => {
  const uri = createTemporaryFile("speech");
  expoAudio.useAudioRecorder.mockReturnValue({
    uri,
    prepareToRecordAsync() {},
    record() {},
    stop() {},
  });
  const recorder = renderHook(audio.useRecorder).result.current;

  await recorder.start();
  const file = await recorder.stop();

  expect(expoAudio.setAudioModeAsync.mock.calls).toMatchObject([
    [{ allowsRecording: true }],
    [{ allowsRecording: false }],
  ]);
  expect(await resolveFile(file).text()).toBe("speech");
});

test.each([
  [4, []],
  [10, [[0]]],
])("playing at %i s of 10 s seeks to %j", async (currentTime, expectedSeeks) => {
  const player = { play: jest.fn(), seekTo: jest.fn() };
  expoAudio.useAudioPlayer.mockReturnValue(player);
  expoAudio.useAudioPlayerStatus.mockReturnValue({ currentTime, duration: 10 });

  await renderHook(() => audio.usePlayer({ uri: "file:///a.m4a" })).result.current.play();

  expect(player.seekTo.mock.calls).toEqual(expectedSeeks);
  expect(player.play).toHaveBeenCalled();
});
