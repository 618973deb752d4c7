import { encodeClassCode } from '../../../src/utils/practice/classCodes/classCode';
import { createLink } from '../../../src/utils/sharing/createLinks';
import { openPreview } from '../../../test/browser/previewActions';
import { openTransfer, pasteLink, shareSetup } from '../../../test/browser/sharingActions';
import { createSetup } from '../../../test/support/recordFactories';
import { createSampleData } from '../../scenarios/sampleData';
import { captureScene } from '../captureScene';

const { sequences, customMaterials } = createSampleData();
const SAMPLE_LINK = createLink(createSampleData()) ?? '';

captureScene('sharing-sheet', async page => {
  await openPreview(page, 'sample');
  await shareSetup(page, 'Syrup tank');
});

for (const [state, scenario, text] of [
  ['empty', 'default', ''],
  ['material', 'default', createLink({ customMaterials: customMaterials?.slice(0, 1) }) ?? ''],
  ['incomplete', 'default', SAMPLE_LINK.slice(0, 600)],
  ['preview', 'default', SAMPLE_LINK],
  ['setup', 'default', createLink({ setups: [createSetup()] }) ?? ''],
  ['sequence', 'default', createLink({ sequences, customMaterials }) ?? ''],
  ['class-code', 'default', encodeClassCode({ kind: 'practice', topicId: 'snell', seed: 7 })],
  ['duplicate', 'sample', SAMPLE_LINK],
  ['limit', 'large', SAMPLE_LINK],
] as const) {
  captureScene(`sharing-link-${state}`, async page => {
    await openPreview(page, scenario);
    await pasteLink(page, text);
  });
}

for (const [state, scenario, expectedText] of [
  ['empty', 'default', /^Nothing to send/],
  ['link', 'sample', 'Send link'],
  ['parts', 'large', /^Send part 1 /],
] as const) {
  captureScene(`sharing-transfer-${state}`, async page => {
    await openPreview(page, scenario);
    await openTransfer(page);
    await page.getByText(expectedText).waitFor();
  });
}
