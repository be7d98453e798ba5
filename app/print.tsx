export { PrintScreen as default } from '@/components/printing/print-screen';
