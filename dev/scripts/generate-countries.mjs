// Writes assets/countries.json: each country's English name and its flag from circle-flags.
import {
  copyFileSync,
  readFileSync,
  readdirSync,
  writeFileSync,
} from 'node:fs';

const PACKAGE_DIRECTORY = 'node_modules/circle-flags';
const regionNames = new Intl.DisplayNames('en-AU', {
  type: 'region',
  fallback: 'none',
});

/** The app clips flags with a round view, which renders faster than an SVG mask. */
function removeMask(svg) {
  return svg
    .replace(/<mask.*?<\/mask>/, '')
    .replace(/ mask="[^"]*"/, '')
    .trim();
}

const countries = {};
for (const fileName of readdirSync(`${PACKAGE_DIRECTORY}/flags`)) {
  const code = fileName.match(/^([a-z]{2})\.svg$/)?.[1].toUpperCase();
  const name = code && regionNames.of(code);
  if (name) {
    const svg = readFileSync(`${PACKAGE_DIRECTORY}/flags/${fileName}`, 'utf8');
    countries[code] = { name, flagSvg: removeMask(svg) };
  }
}

writeFileSync(
  'assets/countries.json',
  `${JSON.stringify(countries, null, 2)}\n`
);
copyFileSync(`${PACKAGE_DIRECTORY}/LICENSE.md`, 'assets/countries.LICENSE.txt');
