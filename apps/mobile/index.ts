import './features/transport/drive/location-task';
import './shell/background-refresh';
import 'expo-router/entry';
