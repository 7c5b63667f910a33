import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';
import { installGlobalErrorHandlers } from './src/services/native/globalErrorHandlers';

const services = createNativeServices();
installGlobalErrorHandlers(services.errorReporter);

function Root() {
  return (
    <GestureHandlerRootView>
      <App services={services} />
    </GestureHandlerRootView>
  );
}

AppRegistry.registerComponent(appName, () => Root);
