export { noticeTasks } from './deliver';
export { notify, notifyAbout } from './notify';
export { noticeRoutes } from './routes';
