export { ArScreen as default } from '@/components/ar/ArScreen';
