import { createAppServices, startApp } from './startApp';

startApp(createAppServices());
