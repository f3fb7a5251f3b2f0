// Written by `npm run build:catalog`.
import { serializedCatalog } from '../generated/serializedCatalog';
import { createCatalog } from './createCatalog';

export const catalog = createCatalog(serializedCatalog);
