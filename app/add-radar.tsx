export { AddRadarScreen as default } from '@/components/map/AddRadarScreen';
