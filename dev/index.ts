import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { DevApp } from './DevApp';
import { createDevEnvironment } from './devEnvironment';
import { readDevOptions } from './devOptions';

const environment = createDevEnvironment(readDevOptions());

registerRootComponent(() => createElement(DevApp, { environment }));
