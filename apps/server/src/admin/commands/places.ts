import type { Command } from '@commander-js/extra-typings';
import { parseFilePath } from '../arguments.ts';

const IMPORT_HELP = `
A file named *.geojson or *.json is read as an OpenStreetMap export, and any
other as an unzipped GeoNames dump, such as GB.txt. Places that search already
knows are skipped, so running it again is safe.`;

export function addPlaceCommands(program: Command): void {
  program
    .command('places')
    .description('extend place search')
    .command('import')
    .description('add parks, sports grounds and neighbourhoods')
    .argument('<file>', 'a GeoNames dump or an OpenStreetMap GeoJSON export', parseFilePath)
    .addHelpText('after', IMPORT_HELP)
    .action(async (filePath) => {
      // Other commands start faster without the parsers and the geometry library.
      const { importPlaceFile } = await import('../places/import.ts');
      await importPlaceFile(filePath);
    });
}
