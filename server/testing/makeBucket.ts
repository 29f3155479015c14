// Makes the bucket of SYNC_BACKENDS, and waits until the freshly started S3 server can store a file in it.
import { setTimeout } from 'node:timers/promises';

import { readConfig } from '../config';
import { s3ClientFor } from '../media/bucketStore';

async function makeBucket() {
  const { bucket } = readConfig(JSON.parse(process.env.SYNC_BACKENDS));
  const [s3, Bucket] = [s3ClientFor(bucket), bucket.S3_BUCKET];
  for (let triesLeft = 120; ; triesLeft--) {
    try {
      await s3.headBucket({ Bucket }).catch(() => s3.createBucket({ Bucket }));
      return await s3.putObject({ Bucket, Key: 'ready', Body: 'x'.repeat(10_000) });
    } catch (error) {
      if (triesLeft === 0) throw error;
      await setTimeout(500);
    }
  }
}

void makeBucket();
