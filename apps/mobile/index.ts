import './features/carrier/drive/location-task';
import 'expo-router/entry';
