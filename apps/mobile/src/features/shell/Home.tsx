import { links } from '@yvo/contract';
import { Redirect } from 'expo-router';

export const Home = () => <Redirect href={links.discover} />;
