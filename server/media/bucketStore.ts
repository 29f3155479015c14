import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';

import { NoSuchKey, NotFound, S3 } from '@aws-sdk/client-s3';

import type { BucketConfig } from '../config';
import type { MediaStore } from './MediaStore';

function nullIfMissing(error: unknown): null {
  if (error instanceof NoSuchKey || error instanceof NotFound) return null;
  throw error;
}

export function s3ClientFor(config: BucketConfig): S3 {
  // With all of these given, the SDK asks no other host for credentials or a region.
  return new S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: { accessKeyId: config.S3_ACCESS_KEY_ID, secretAccessKey: config.S3_SECRET_ACCESS_KEY },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Many S3-compatible servers lack the SDK's trailing checksums. Devices check the hash themselves.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
}

export function bucketStore(config: BucketConfig): MediaStore {
  const s3 = s3ClientFor(config);
  const Bucket = config.S3_BUCKET;
  return {
    async put(Key, path) {
      await s3.putObject({ Bucket, Key, Body: createReadStream(path) });
    },
    has: async (Key) => Boolean(await s3.headObject({ Bucket, Key }).catch(nullIfMissing)),
    async open(Key) {
      const object = await s3.getObject({ Bucket, Key }).catch(nullIfMissing);
      return object && { stream: object.Body as Readable, bytes: object.ContentLength ?? 0 };
    },
    async remove(Key) {
      await s3.deleteObject({ Bucket, Key });
    },
  };
}
