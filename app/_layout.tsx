export { RenderErrorScreen as ErrorBoundary } from '@/components/app/render-error-screen';
export { RootStack as default } from '@/components/app/root-stack';
