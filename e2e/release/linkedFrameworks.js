import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { glob } from 'tinyglobby';
import { APP, tool } from '../../scripts/lib/run.js';

// By purpose text, the APIs for which App Store Connect demands it.
const PROTECTED_APIS = {
  NSAppleMusicUsageDescription: /MPMediaLibrary|MPMediaQuery/,
  NSBluetoothAlwaysUsageDescription: /CB(Central|Peripheral)Manager/,
  NSCalendarsUsageDescription: /EKEventStore/,
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSContactsUsageDescription: /CNContactStore/,
  NSFaceIDUsageDescription: /LAContext/,
  NSHealthShareUsageDescription: /HKHealthStore/,
  NSLocationAlwaysAndWhenInUseUsageDescription: /[\s.]requestAlwaysAuthorization[(\]]/,
  NSLocationWhenInUseUsageDescription: /CLLocationManager/,
  NSMicrophoneUsageDescription: /requestRecordPermission|AVAudioRecorder/,
  NSMotionUsageDescription: /CMMotionActivityManager|CMPedometer/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
  NSSpeechRecognitionUsageDescription: /SFSpeechRecognizer/,
  NSUserTrackingUsageDescription: /ATTrackingManager/,
};

function autolinking(command) {
  const args = tool('expo/bin/autolinking', command, '--platform', 'ios', '--json');
  return JSON.parse(execFileSync(process.execPath, args, { cwd: APP, maxBuffer: 2 ** 24 }));
}

/** The purpose texts that the source of the libraries linked into the iOS app calls for. */
export async function purposesNeeded() {
  const folders = [
    ...autolinking('resolve').modules.flatMap(({ pods }) => pods.map((pod) => pod.podspecDir)),
    ...Object.values(autolinking('react-native-config').dependencies).map(({ root }) => root),
  ];
  const needed = new Set();
  for (const cwd of folders) {
    for (const file of await glob('**/*.{swift,m,mm}', { cwd, ignore: '**/node_modules/**' })) {
      const code = (await readFile(path.join(cwd, file), 'utf8')).replace(/\/\/.*/g, '');
      for (const [key, api] of Object.entries(PROTECTED_APIS)) if (api.test(code)) needed.add(key);
    }
  }
  return [...needed].sort();
}
