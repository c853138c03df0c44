import '@expo/metro-runtime';
import './src/features/account/start-launch';
import 'expo-router/entry';
