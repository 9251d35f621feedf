import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app';
import { createPreviewServices } from './preview-services';

const services = createPreviewServices(new URLSearchParams(window.location.search));

registerRootComponent(() => createElement(App, { services }));
