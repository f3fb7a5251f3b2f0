export { buildPreviewBundle as default } from '../../../dev/stack/buildPreviewBundle';
