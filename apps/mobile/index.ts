import './features/transport/drive/location-task';
import 'expo-router/entry';
