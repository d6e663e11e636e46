export { AccountNavigator as default } from "@/components/shell/AccountNavigator";
