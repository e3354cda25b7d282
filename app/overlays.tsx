export { OverlaysSheet as default } from '@/components/map/OverlaysSheet';
