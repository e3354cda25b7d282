export { RadarPicker as default } from '@/components/settings/RadarPicker';
