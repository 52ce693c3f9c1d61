import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { defineBackgroundLocationTask } from '@/adapters/background-location';
import { createDeviceDependencies } from '@/adapters/device-dependencies';
import { App } from '@/app';
import { createServices } from '@/services/create-services';

void preventAutoHideAsync();

// Created at module scope, because the system can start the process for the location task and mount no view.
const services = createServices(createDeviceDependencies());

defineBackgroundLocationTask(services);
registerRootComponent(() => createElement(App, { services }));
