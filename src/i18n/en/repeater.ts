export const repeater = {
  address: {
    hostRequired: 'Enter an IP address.',
    invalidIpAddress:
      'An IP address has four numbers from 0 to 255, such as 192.168.1.20.',
    invalidHost: 'Enter an IP address such as 192.168.1.20, or a host name.',
    invalidPort: 'Enter a port from {{minPort}} to {{maxPort}}.',
  },
} as const;
