import { registerApp } from '@/register-app';
import { createServices } from '@/services/create-services';

registerApp(createServices());
