from daystone_server.cli import main

main()
