export { MonitorCheckScreen as default } from '@/components/calibration/monitor-check-screen';
