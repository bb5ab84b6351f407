export { renderCarouselDocument } from './carouselDocument';
export type { CarouselDocumentOptions, CarouselFonts } from './carouselDocument';
export type { DocumentFormat } from './documentBlocks';
export { renderHtml } from './html';
export { renderMarkdown } from './markdown';
export { getSlideLayouts, SLIDE_METRICS } from './slideLayout';
export type { SlideLayout } from './slideLayout';
