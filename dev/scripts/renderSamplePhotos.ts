import path from 'node:path';

import { renderCameraPhotos } from '../samples/rendering/photoFiles';

void renderCameraPhotos(path.resolve(__dirname, '../public'));
