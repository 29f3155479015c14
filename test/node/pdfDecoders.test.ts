import { runOnNode } from '../hermes/engines';

test('a scan is drawn although another PDF is closed while its decoder is fetched', async () => {
  expect(await runOnNode('test/node/closeWhileDrawing.ts')).toBe('drawn 8 wide\n');
});
