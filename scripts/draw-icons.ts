// Redraws the app's icons from its mark: npx tsx scripts/draw-icons.ts
import sharp from 'sharp';

import { PLENARY_SEATS } from '../mobile/assets/plenary';

const seats = PLENARY_SEATS.map(
  ({ x, y, radius }) =>
    `<circle cx="${x}" cy="${y}" r="${radius}" fill="white"/>`
).join('');

const draw = (side: number): ReturnType<typeof sharp> =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${50 - side / 2} ${30 - side / 2} ${side} ${side}">${seats}</svg>`
    )
  );

await draw(136)
  .flatten({ background: '#D11149' })
  .toFile('mobile/assets/icon.png');
// Android crops the outer third of an adaptive icon.
await draw(180).toFile('mobile/assets/mark.png');
