import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from './root.tsx';

registerRootComponent(Root);
