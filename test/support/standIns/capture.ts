// The camera, the scanner and the pickers. Unless a test says otherwise, the user cancels each of them.
import fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createElement, useEffect, useImperativeHandle } from 'react';

import { device } from './device';
import { modals } from './modal';

/** The path of a file on this computer, or a name with its content. */
type Source = string | { name: string; bytes: Uint8Array | string };

let copies = 0;

/** Puts a file on the phone, as a picker or another app would. */
export function placeFile(source: Source, path = `cache/${++copies}`) {
  const { name, bytes } =
    typeof source === 'string' ? { name: basename(source), bytes: fs.readFileSync(source) } : source;
  const target = join(device.root, path);
  fs.writeFileSync(target, bytes);
  return { uri: pathToFileURL(target).href, name, size: bytes.length };
}

export const camera = { granted: true, broken: false, takePictureAsync: jest.fn() };

async function permission() {
  if (modals.closing > 0) throw new Error('iOS cannot present a screen while a sheet is closing');
  return { granted: camera.granted };
}

function CameraView({ ref, onCameraReady, onMountError, enableTorch, pictureSize }) {
  useImperativeHandle(ref, () => ({
    // What iOS does with any other size would spoil a long slip.
    takePictureAsync: (options) =>
      pictureSize === 'Photo' ? camera.takePictureAsync(options) : Promise.reject(new Error('2 megapixels')),
  }));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera starts once
  useEffect(() => (camera.broken ? onMountError({ message: 'Camera in use' }) : onCameraReady()), []);
  return createElement('CameraView', { testID: 'camera', enableTorch });
}

export const expoCamera = {
  CameraView,
  Camera: { requestCameraPermissionsAsync: permission, getCameraPermissionsAsync: permission },
};

export const haptics = { ImpactFeedbackStyle: { Medium: 'medium' }, impactAsync: jest.fn() };

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
};

export const documentPicker = { getDocumentAsync: jest.fn() };

export const scanner = { scanDocument: jest.fn() };

const pathBehind = (uri) => fileURLToPath(uri.replace(/^content:\/\/[^/]+/, 'file://'));

/** Android's content URIs, written as `content://provider` and a file's path. */
export const contentResolver = {
  getInfoAsync: async (uri) => ({ exists: true, size: fs.statSync(pathBehind(uri)).size }),
  copyAsync: async ({ from, to }) => fs.copyFileSync(pathBehind(from), fileURLToPath(to)),
};

export function resetCapture() {
  const cancelled = { canceled: true, assets: null };
  Object.assign(camera, { granted: true, broken: false });
  camera.takePictureAsync.mockReset();
  haptics.impactAsync.mockReset().mockResolvedValue(undefined);
  imagePicker.launchImageLibraryAsync.mockReset().mockResolvedValue(cancelled);
  imagePicker.getPendingResultAsync.mockReset().mockResolvedValue(null);
  documentPicker.getDocumentAsync.mockReset().mockResolvedValue(cancelled);
  scanner.scanDocument.mockReset().mockResolvedValue({ status: 'cancel' });
}

export function pickedPhotos(...sources: Source[]) {
  const files = sources.map((source) => placeFile(source));
  return {
    canceled: false,
    assets: files.map(({ uri, name, size }) => ({ uri, fileName: name, fileSize: size })),
  };
}

export function willPickPhotos(...sources: Source[]) {
  const picked = pickedPhotos(...sources);
  imagePicker.launchImageLibraryAsync.mockImplementationOnce(async ({ selectionLimit }) => {
    if (selectionLimit > 100) throw new Error('More than Android’s photo picker allows');
    return picked;
  });
}

/** Leaves copies in the app's temporary folder, as iOS does. */
export function willPickDocuments(...sources: Source[]) {
  fs.mkdirSync(join(device.root, 'tmp/app-Inbox'), { recursive: true });
  const assets = sources.map((source) => placeFile(source, `tmp/app-Inbox/${++copies}`));
  documentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
}

/** Leaves the pages in Documents, as the scanner does on iOS. */
export function scannedPages(...sources: Source[]) {
  return sources.map(
    (source, page) => placeFile(source, `documents/DOCUMENT_SCAN_${page}_20240310_120000.jpg`).uri,
  );
}

export function willScan(...sources: Source[]) {
  scanner.scanDocument.mockImplementationOnce(async () => ({
    status: 'success',
    scannedImages: scannedPages(...sources),
  }));
}

export function willShoot(source: Source) {
  camera.takePictureAsync.mockImplementationOnce(async () => ({ uri: placeFile(source).uri }));
}
