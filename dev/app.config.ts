import 'tsx/cjs';
import { createExpoConfig } from '../app.config';

export default createExpoConfig('..');
