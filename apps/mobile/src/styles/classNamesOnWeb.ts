import { cssInterop } from 'nativewind';
import { Pressable, ScrollView, Text, TextInput, View } from 'react-native';

// The components that take `className`. The bundler puts this in place of NativeWind's own list,
// which loads every component of react-native-web before the first screen.
for (const component of [View, Text, Pressable, TextInput]) cssInterop(component, { className: 'style' });
cssInterop(ScrollView, { className: 'style', contentContainerClassName: 'contentContainerStyle' });
